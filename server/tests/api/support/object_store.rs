use std::path::PathBuf;

use tempfile::TempDir;
use url::Url;

/// A temporary directory for `OBJECT_STORE_URL`. It is removed on drop.
pub struct TestObjectStore(TempDir);

impl TestObjectStore {
    pub fn new() -> Self {
        Self(TempDir::new().unwrap())
    }

    pub fn get_url(&self) -> String {
        Url::from_directory_path(self.0.path()).unwrap().into()
    }

    pub fn get_argument(&self) -> String {
        format!("--object-store-url={}", self.get_url())
    }

    pub fn get_export_directory(&self) -> PathBuf {
        self.0.path().join("exports")
    }

    pub fn list_files(&self) -> Vec<PathBuf> {
        let entries = self.get_export_directory().read_dir().unwrap();
        entries.map(|entry| entry.unwrap().path()).collect()
    }
}
