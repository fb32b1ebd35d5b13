import Screen from "@components/screen/Screen";
import { getVisibleData } from "@components/states/QueryContent";
import { useLocationAccess } from "@hooks/useLocationAccess";
import LocalHeader from "./LocalHeader";
import TipList from "./TipList";
import TipMap from "./TipMap";
import { useLocalQuery } from "./useLocalQuery";

/** Its state is in the route, so that another screen can open the map on a pin. `selectedId` is a tip's or the hostel's id. */
const LocalScreen = ({ navigation, route }) => {
  const { view = "list", category = "all", selectedId } = route.params ?? {};
  const localQuery = useLocalQuery();
  const locationAccess = useLocationAccess();
  const { hostel, items: allTips = [] } = getVisibleData(localQuery) ?? {};
  const tips = allTips.filter(
    (tip) => category === "all" || tip.category === category,
  );

  function selectCategory(newCategory) {
    // Selecting the nearest pin brings the category into view.
    const nearestTip = allTips.find(
      (tip) => tip.position && tip.category === newCategory,
    );
    navigation.setParams({
      category: newCategory,
      selectedId: view === "map" ? nearestTip?.id : undefined,
    });
  }

  const showsMap = view === "map" && Boolean(hostel);
  return (
    <Screen hasHero>
      {showsMap && (
        <TipMap
          hostel={hostel}
          tips={tips}
          selectedId={selectedId}
          locationAccess={locationAccess}
          onSelect={(id) => navigation.setParams({ selectedId: id })}
        />
      )}
      <LocalHeader
        view={view}
        category={category}
        onViewChange={(newView) => navigation.setParams({ view: newView })}
        onCategoryChange={selectCategory}
      />
      {!showsMap && (
        <TipList
          key={category}
          query={localQuery}
          tips={tips}
          locationStatus={locationAccess.status}
          onShowAll={() => selectCategory("all")}
        />
      )}
    </Screen>
  );
};

export default LocalScreen;
