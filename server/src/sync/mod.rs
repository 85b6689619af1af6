//! The rules that all synced entities share. `docs/sync.md` describes the protocol.

mod changes;
mod pull;
mod record;
mod write;

pub use changes::{SyncChanges, VersionRange, load_changes};
pub use pull::build_routes;
pub use record::{DeleteQuery, Entity, RecordKey, RecordPath};
pub use write::{SyncWrite, delete_record};
