use anyhow::Context;
use chrono::{DateTime, Utc};
use futures_util::TryStreamExt;
use object_store::path::Path;
use object_store::{GetResult, ObjectStore, ObjectStoreExt};
use uuid::Uuid;

use crate::config::Config;

/// Holds one file per export, under `exports/` in the object store.
pub struct ExportStore {
    store: Box<dyn ObjectStore>,
    directory: Path,
}

impl ExportStore {
    pub fn from_config(config: &Config) -> anyhow::Result<Option<Self>> {
        let Some(url) = &config.object_store_url else {
            return Ok(None);
        };
        let (store, root) = object_store::parse_url(url).context("OBJECT_STORE_URL is invalid")?;
        Ok(Some(Self {
            store,
            directory: root.join("exports"),
        }))
    }

    pub async fn write_file(&self, export_id: Uuid, content: Vec<u8>) -> anyhow::Result<()> {
        self.store
            .put(&self.get_path(export_id), content.into())
            .await?;
        Ok(())
    }

    /// Returns `None` when the file does not exist.
    pub async fn open_file(&self, export_id: Uuid) -> anyhow::Result<Option<GetResult>> {
        match self.store.get(&self.get_path(export_id)).await {
            Err(object_store::Error::NotFound { .. }) => Ok(None),
            result => Ok(Some(result?)),
        }
    }

    pub async fn delete_file(&self, export_id: Uuid) {
        self.delete_path(&self.get_path(export_id)).await;
    }

    pub async fn delete_files_before(&self, cutoff: DateTime<Utc>) -> anyhow::Result<()> {
        let mut files = self.store.list(Some(&self.directory));
        while let Some(file) = files.try_next().await? {
            if file.last_modified < cutoff {
                self.delete_path(&file.location).await;
            }
        }
        Ok(())
    }

    /// Only logs a failure, because the scheduled cleanup deletes the file once it has expired.
    async fn delete_path(&self, path: &Path) {
        match self.store.delete(path).await {
            Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
            Err(error) => tracing::error!("failed to delete {path}: {error}"),
        }
    }

    fn get_path(&self, export_id: Uuid) -> Path {
        self.directory.clone().join(format!("{export_id}.json"))
    }
}
