// The full zone data adds 0.7 MB to the bundle. A test checks that this range covers the next two years.
import moment from "moment-timezone/builds/moment-timezone-with-data-10-year-range";
import "moment/locale/de";
import "moment/locale/es";
import "moment/locale/fr";
import "moment/locale/pt";

// Importing a locale also activates it.
moment.locale("en");

export default moment;
