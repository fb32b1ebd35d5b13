import Search from "lucide-react-native/icons/search";
import Icon from "./Icon";
import TextBox from "./TextBox";

const SearchBox = ({ label, ...inputProps }) => (
  <TextBox
    role="searchbox"
    aria-label={label}
    placeholder={label}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    maxLength={100}
    leading={<Icon icon={Search} color="textSecondary" />}
    {...inputProps}
  />
);

export default SearchBox;
