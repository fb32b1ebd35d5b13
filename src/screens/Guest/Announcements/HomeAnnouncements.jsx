const HomeAnnouncements = () => null;

export default HomeAnnouncements;
