// Replaces the first name that i18n-iso-countries gives a country, where that name is wrong
// (it swaps the two Congos in Portuguese) or is a formal one that nobody looks for.
export default {
  en: {
    BN: "Brunei",
    CI: "Côte d'Ivoire",
    CN: "China",
    FM: "Micronesia",
    GM: "Gambia",
    IR: "Iran",
    LA: "Laos",
    MD: "Moldova",
    MK: "North Macedonia",
    PS: "Palestine",
    RU: "Russia",
    SY: "Syria",
    TW: "Taiwan",
    TZ: "Tanzania",
    VA: "Vatican City",
  },
  es: {
    BN: "Brunéi",
    CD: "República Democrática del Congo",
    KP: "Corea del Norte",
    KR: "Corea del Sur",
    LA: "Laos",
    SY: "Siria",
  },
  pt: {
    CD: "República Democrática do Congo",
    CG: "República do Congo",
    SX: "Sint Maarten",
  },
  fr: { BN: "Brunei", SZ: "Eswatini", TZ: "Tanzanie" },
  de: {
    CD: "Demokratische Republik Kongo",
    PS: "Palästina",
    RU: "Russland",
    SY: "Syrien",
    TZ: "Tansania",
    UM: "Amerikanische Überseeinseln",
  },
};
