use daypack_server::places::{load_bundled_gazetteer, load_gazetteer};
use serde::Deserialize;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const LABELLED_QUERIES: &str = include_str!("../../data/queries.tsv");

#[derive(Deserialize)]
struct LabelledQuery {
    query: String,
    expected_country_code: String,
    expected_lat: f64,
    expected_lon: f64,
    tolerance_km: f64,
}

impl LabelledQuery {
    fn matches_place(&self, place: &Value) -> bool {
        const KM_PER_DEGREE: f64 = 111.2;
        let north = place["lat"].as_f64().unwrap() - self.expected_lat;
        let east = (place["lon"].as_f64().unwrap() - self.expected_lon)
            * self.expected_lat.to_radians().cos();
        place["countryCode"] == self.expected_country_code
            && north.hypot(east) * KM_PER_DEGREE <= self.tolerance_km
    }
}

async fn create_user_with_places(pool: &PgPool) -> TestUser {
    load_small_gazetteer(pool).await;
    create_user(pool).await
}

async fn search_places(user: &TestUser, query: &str) -> Vec<Value> {
    user.get("/places")
        .add_query_param("q", query)
        .expect_success()
        .await
        .json()
}

#[sqlx::test]
async fn search_returns_the_fields_of_a_place_for_a_prefix(pool: PgPool) {
    let user = create_user_with_places(&pool).await;
    let expected = json!({ "name": "Chiang Mai", "lat": 18.7904, "lon": 98.9847, "countryCode": "TH", "region": "Chiang Mai" });
    assert_eq!(search_places(&user, "chiang m").await, [expected]);
}

#[sqlx::test]
async fn search_ignores_case_accents_and_spaces(pool: PgPool) {
    let user = create_user_with_places(&pool).await;
    for (query, expected_name) in [
        ("hue", "Huế"),
        ("sao paulo", "São Paulo"),
        ("da lat", "Ðà Lạt"),
        (" HỘI  AN ", "Hoi An"),
    ] {
        assert_eq!(search_places(&user, query).await[0]["name"], expected_name);
    }
}

#[sqlx::test]
async fn search_has_no_wildcards(pool: PgPool) {
    let user = create_user_with_places(&pool).await;
    for query in ["%", "_", "%iang", ""] {
        assert!(
            search_places(&user, query).await.is_empty(),
            "query: {query}"
        );
    }
}

#[sqlx::test]
async fn search_narrows_by_a_trailing_country_or_region(pool: PgPool) {
    let user = create_user_with_places(&pool).await;
    for query in [
        "Lagos, Portugal",
        "lagos portugal",
        "Lagos, Por",
        "Lagos Faro",
        "Lagos, PT",
    ] {
        assert_eq!(
            search_places(&user, query).await[0]["countryCode"],
            "PT",
            "query: {query}"
        );
    }
}

#[sqlx::test]
async fn search_ignores_an_extra_generic_word(pool: PgPool) {
    let user = create_user_with_places(&pool).await;
    assert_eq!(search_places(&user, "Bali island").await[0]["name"], "Bali");
}

#[sqlx::test]
async fn search_ignores_unknown_words_after_a_whole_name(pool: PgPool) {
    let user = create_user_with_places(&pool).await;
    let places = search_places(&user, "Bali secret beach").await;
    assert_eq!(places[0]["name"], "Bali");
}

#[sqlx::test]
async fn search_finds_nothing_for_unknown_words_after_a_prefix(pool: PgPool) {
    let user = create_user_with_places(&pool).await;
    assert!(search_places(&user, "Bal secret beach").await.is_empty());
}

#[sqlx::test]
async fn search_corrects_one_typo(pool: PgPool) {
    let user = create_user_with_places(&pool).await;
    for query in ["Arequippa", "Arequippa Peru"] {
        assert_eq!(
            search_places(&user, query).await[0]["name"],
            "Arequipa",
            "query: {query}"
        );
    }
}

#[sqlx::test]
async fn search_rejects_a_query_over_120_code_points(pool: PgPool) {
    let user = create_user(&pool).await;
    assert_invalid_field(
        &user
            .get("/places")
            .add_query_param("q", "x".repeat(121))
            .await,
        "q",
    );
}

#[sqlx::test]
async fn load_gazetteer_skips_a_version_that_is_already_loaded(pool: PgPool) {
    load_small_gazetteer(&pool).await;
    let place_count = count_rows(&pool, "places").await;
    load_gazetteer(&pool, std::io::empty()).await.unwrap();
    assert_eq!(count_rows(&pool, "places").await, place_count);
}

#[sqlx::test]
async fn load_gazetteer_stores_nothing_when_a_later_batch_fails(pool: PgPool) {
    let mut tsv =
        "id\tname\talternate_names\tkind\tcountry_code\tregion\tlat\tlon\tpopulation\n".to_owned();
    tsv.extend((0..3000).map(|id| format!("{id}\tPai\t\tsettlement\tTH\t\t0\t0\t0\n")));
    tsv.push_str("malformed row\n");

    assert!(load_gazetteer(&pool, tsv.as_bytes()).await.is_err());
    assert_eq!(count_rows(&pool, "places").await, 0);
}

#[sqlx::test]
async fn search_over_the_bundled_gazetteer_meets_the_accuracy_target(pool: PgPool) {
    load_bundled_gazetteer(&pool).await.unwrap();
    let user = create_user(&pool).await;
    let reader = csv::ReaderBuilder::new()
        .delimiter(b'\t')
        .comment(Some(b'#'))
        .from_reader(LABELLED_QUERIES.as_bytes());

    let (mut top_1_count, mut top_5_count) = (0, 0);
    for labelled in reader
        .into_deserialize::<LabelledQuery>()
        .map(Result::unwrap)
    {
        let places = search_places(&user, &labelled.query).await;
        let match_index = places
            .iter()
            .position(|place| labelled.matches_place(place));
        top_1_count += usize::from(match_index == Some(0));
        top_5_count += usize::from(match_index.is_some_and(|index| index < 5));
        if match_index != Some(0) {
            println!(
                "query {:?} has its expected place at index {match_index:?}",
                labelled.query
            );
        }
    }

    println!("top-1: {top_1_count}, top-5: {top_5_count}");
    assert!(top_1_count >= 76 && top_5_count >= 79);
}
