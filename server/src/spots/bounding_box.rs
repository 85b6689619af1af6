use serde::Deserialize;

use crate::values::{Latitude, Longitude};

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Position {
    pub lat: f64,
    pub lon: f64,
}

/// Edges in degrees. When `west` is greater than `east`, the box crosses the antimeridian.
#[derive(Clone, Copy, Deserialize)]
#[serde(try_from = "String")]
pub struct BoundingBox {
    west: f64,
    south: f64,
    east: f64,
    north: f64,
}

impl BoundingBox {
    pub fn get_center(self) -> Position {
        let unwrapped_east = if self.west > self.east {
            self.east + 360.0
        } else {
            self.east
        };
        Position {
            lat: self.south.midpoint(self.north),
            lon: wrap_longitude(self.west.midpoint(unwrapped_east)),
        }
    }

    /// Returns the `edges` argument of the SQL functions that take a bounding box.
    pub fn to_edges(self) -> Vec<f64> {
        vec![self.west, self.south, self.east, self.north]
    }
}

impl TryFrom<String> for BoundingBox {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        let edges: Result<Vec<f64>, _> = input.split(',').map(|edge| edge.trim().parse()).collect();
        let Ok(&[west, south, east, north]) = edges.as_deref() else {
            return Err(format!("{input:.80} is not west,south,east,north"));
        };
        if south > north {
            return Err(format!(
                "south ({south:?}) must not be above north ({north:?})"
            ));
        }
        Ok(Self {
            west: Longitude::try_from(west)?.0,
            south: Latitude::try_from(south)?.0,
            east: Longitude::try_from(east)?.0,
            north: Latitude::try_from(north)?.0,
        })
    }
}

fn wrap_longitude(degrees: f64) -> f64 {
    (degrees + 180.0).rem_euclid(360.0) - 180.0
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn get_center_of_a_box_across_the_antimeridian_is_inside_it() {
        let area = BoundingBox::try_from("178,-20,-170,-10".to_owned()).unwrap();
        assert_eq!(
            area.get_center(),
            Position {
                lat: -15.0,
                lon: -176.0
            }
        );
    }
}
