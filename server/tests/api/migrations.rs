//! Tests of the migrations that change stored data.

use sqlx::PgPool;
use sqlx::migrate::Migrator;

static MIGRATOR: Migrator = sqlx::migrate!();
const VERSION_BEFORE_EMAIL_NORMALIZATION: i64 = 8;

/// Creates an account for each of `emails`, and returns their addresses after every migration.
async fn migrate_emails(pool: &PgPool, emails: &[&str]) -> Vec<String> {
    MIGRATOR
        .run_to(VERSION_BEFORE_EMAIL_NORMALIZATION, pool)
        .await
        .unwrap();
    let statement =
        "INSERT INTO users (email, display_name, default_currency) VALUES ($1, 'Traveller', 'EUR')";
    for email in emails {
        let query = sqlx::query(statement).bind(email);
        query.execute(pool).await.unwrap();
    }
    MIGRATOR.run(pool).await.unwrap();
    sqlx::query_scalar("SELECT email FROM users ORDER BY created_at")
        .fetch_all(pool)
        .await
        .unwrap()
}

#[sqlx::test(migrations = false)]
async fn migration_normalizes_a_stored_email(pool: PgPool) {
    let emails = migrate_emails(&pool, &["jose\u{301}\u{200B}@example.com"]).await;
    assert_eq!(emails, ["jos\u{E9}@example.com"]);
}

#[sqlx::test(migrations = false)]
async fn migration_keeps_an_email_whose_normalized_form_is_registered(pool: PgPool) {
    let emails = ["you\u{200B}@example.com", "you@example.com"];
    assert_eq!(migrate_emails(&pool, &emails).await, emails);
}

#[sqlx::test(migrations = false)]
async fn migration_normalizes_only_the_oldest_of_two_equivalent_emails(pool: PgPool) {
    let emails = ["you\u{200B}@example.com", "\u{FEFF}you@example.com"];
    let expected = ["you@example.com", emails[1]];
    assert_eq!(migrate_emails(&pool, &emails).await, expected);
}
