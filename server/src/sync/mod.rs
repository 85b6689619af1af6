//! The rules that all synced entities share. `docs/sync.md` describes the protocol.

mod pull;
mod record;
mod write;

pub use pull::{VersionRange, build_routes};
pub use record::{DeleteQuery, Entity, RecordKey, RecordPath};
pub use write::SyncWrite;
