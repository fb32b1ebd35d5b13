const NotificationBell = () => null;

export default NotificationBell;
