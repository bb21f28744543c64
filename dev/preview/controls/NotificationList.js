function formatTime(milliseconds) {
  return new Date(milliseconds).toTimeString().slice(0, 5);
}

export default function NotificationList({ state, respondToNotification }) {
  const { presentedNotifications, scheduledNotifications, notificationCategories } = state;

  function getActions({ categoryId }) {
    const category = notificationCategories.find(({ id }) => id === categoryId);
    return [{ id: null, title: 'Open' }, ...(category?.actions ?? [])];
  }

  return (
    <section>
      <h2>Notifications</h2>
      {presentedNotifications.map((notification) => (
        <article key={notification.id}>
          <strong>{notification.title}</strong>
          <p>{notification.body}</p>
          <div className="control-row">
            {getActions(notification).map(({ id, title }) => (
              <button key={title} onClick={() => respondToNotification(notification, id)}>
                {title}
              </button>
            ))}
          </div>
        </article>
      ))}
      <p>
        Scheduled: {scheduledNotifications.map(({ at }) => formatTime(at)).join(', ') || 'none'}
      </p>
    </section>
  );
}
