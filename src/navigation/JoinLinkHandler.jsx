import { useEffect, useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { useDevice } from "@hooks/useDevice";
import { parseJoinLink } from "@utils/joinLinks";
import routeNames from "@utils/routeNames";

/** Opens Join Stay for a topbunk:// link. A link that arrives before sign-in waits until `canJoin`. */
const JoinLinkHandler = ({ canJoin }) => {
  const { links } = useDevice();
  const navigation = useNavigation();
  const [pendingLink, setPendingLink] = useState(null);

  useEffect(
    () =>
      links.subscribe((url) =>
        setPendingLink((link) => parseJoinLink(url) ?? link),
      ),
    [links],
  );

  useEffect(() => {
    if (pendingLink && canJoin) {
      navigation.navigate(routeNames.joinStay, pendingLink);
      setPendingLink(null);
    }
  }, [canJoin, navigation, pendingLink]);

  return null;
};

export default JoinLinkHandler;
