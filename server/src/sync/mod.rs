//! The rules that all synced entities share. `docs/sync.md` describes the protocol.

mod pull;
mod record;
mod write;

pub use pull::{SyncChanges, VersionRange, build_routes, load_changes};
pub use record::{DeleteQuery, Entity, RecordKey, RecordPath};
pub use write::{SyncWrite, delete_record};
