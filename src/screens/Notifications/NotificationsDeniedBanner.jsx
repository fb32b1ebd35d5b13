const NotificationsDeniedBanner = () => null;

export default NotificationsDeniedBanner;
