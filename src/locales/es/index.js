import account from "./account.json";
import arrival from "./arrival.json";
import common from "./common.json";
import community from "./community.json";
import extras from "./extras.json";
import feedback from "./feedback.json";
import inbox from "./inbox.json";
import local from "./local.json";
import manage from "./manage.json";
import notifications from "./notifications.json";
import reception from "./reception.json";

export default [
  account,
  arrival,
  common,
  community,
  extras,
  feedback,
  inbox,
  local,
  manage,
  notifications,
  reception,
];
