//! Limits on events that are stored as rows, which therefore hold across server processes.

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};

/// Allows `max_count` events in any period of length `window`.
pub struct RollingLimit {
    pub max_count: usize,
    pub window: TimeDelta,
}

impl RollingLimit {
    /// Events up to this instant no longer count.
    pub fn get_window_start(&self) -> DateTime<Utc> {
        Utc::now() - self.window
    }

    /// Returns the time until another event is allowed, or `None` when one is allowed now.
    /// `event_times` is sorted newest first.
    pub fn calculate_retry_after(&self, event_times: &[DateTime<Utc>]) -> Option<Duration> {
        let oldest_counted_time = *event_times.get(self.max_count - 1)?;
        (oldest_counted_time - self.get_window_start())
            .to_std()
            .ok()
    }
}
