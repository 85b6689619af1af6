//! Carries per-user notifications between server processes, through LISTEN and NOTIFY.

use std::collections::HashMap;
use std::sync::Arc;
use std::time::Duration;

use futures_util::{Stream, stream};
use parking_lot::Mutex;
use sqlx::PgPool;
use sqlx::postgres::PgListener;
use tokio::sync::{broadcast, mpsc};
use uuid::Uuid;

const CHANNEL_NAME: &str = "user_changed";
const MAX_BATCH_SIZE: usize = 10_000;
/// Notifications that are queued during this interval are sent together.
const BATCH_INTERVAL: Duration = Duration::from_millis(20);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

type SendersByUser = Arc<Mutex<HashMap<Uuid, broadcast::Sender<()>>>>;

#[derive(Clone)]
pub struct EventHub {
    senders: SendersByUser,
    outgoing_queue: mpsc::UnboundedSender<Uuid>,
}

impl EventHub {
    /// Spawns the tasks that send and receive notifications. They end when `pool` closes.
    pub fn start(pool: &PgPool) -> Self {
        let senders = SendersByUser::default();
        let (outgoing_queue, queued_user_ids) = mpsc::unbounded_channel();
        tokio::spawn(send_notifications(pool.clone(), queued_user_ids));
        tokio::spawn(receive_notifications(pool.clone(), senders.clone()));
        Self {
            senders,
            outgoing_queue,
        }
    }

    /// Call this after committing a change to the user's records or sessions. NOTIFY is kept out
    /// of that transaction, because it takes a global lock at commit.
    pub fn notify_user(&self, user_id: Uuid) {
        self.outgoing_queue.send(user_id).ok();
    }

    /// Yields at least once after each `notify_user` for `user_id` in any server process.
    pub fn subscribe_to_user(&self, user_id: Uuid) -> impl Stream<Item = ()> + use<> {
        let receiver = self
            .senders
            .lock()
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(1))
            .subscribe();
        let subscription = Subscription {
            user_id,
            receiver,
            senders: self.senders.clone(),
        };
        stream::unfold(subscription, |mut subscription| async {
            // A lag error also means that something changed.
            subscription.receiver.recv().await.ok();
            Some(((), subscription))
        })
    }
}

/// Removes the user's sender when the last subscription ends.
struct Subscription {
    user_id: Uuid,
    receiver: broadcast::Receiver<()>,
    senders: SendersByUser,
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let mut senders = self.senders.lock();
        if senders
            .get(&self.user_id)
            .is_some_and(|sender| sender.receiver_count() == 1)
        {
            senders.remove(&self.user_id);
        }
    }
}

async fn send_notifications(pool: PgPool, mut queue: mpsc::UnboundedReceiver<Uuid>) {
    let mut user_ids = Vec::new();
    while queue.recv_many(&mut user_ids, MAX_BATCH_SIZE).await > 0 && !pool.is_closed() {
        let result = sqlx::query!(
            "SELECT pg_notify($1, user_id::text) FROM unnest($2::uuid[]) AS user_id",
            CHANNEL_NAME,
            &user_ids
        )
        .execute(&pool)
        .await;
        if let Err(error) = result {
            tracing::warn!("failed to notify {} users: {error}", user_ids.len());
        }
        user_ids.clear();
        tokio::time::sleep(BATCH_INTERVAL).await;
    }
}

async fn receive_notifications(pool: PgPool, senders: SendersByUser) {
    loop {
        match listen_until_disconnected(&pool, &senders).await {
            Err(sqlx::Error::PoolClosed) => return,
            Err(error) => tracing::warn!("failed to listen on {CHANNEL_NAME}: {error}"),
            Ok(()) => tracing::warn!("lost the connection that listens on {CHANNEL_NAME}"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}

async fn listen_until_disconnected(pool: &PgPool, senders: &SendersByUser) -> sqlx::Result<()> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.listen(CHANNEL_NAME).await?;
    // Notifications from before this point were not received, so every subscriber must pull.
    for sender in senders.lock().values() {
        sender.send(()).ok();
    }
    while let Some(notification) = listener.try_recv().await? {
        if let Ok(user_id) = notification.payload().parse::<Uuid>()
            && let Some(sender) = senders.lock().get(&user_id)
        {
            sender.send(()).ok();
        }
    }
    Ok(())
}
