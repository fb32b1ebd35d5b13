const DashboardAlerts = () => null;

export default DashboardAlerts;
