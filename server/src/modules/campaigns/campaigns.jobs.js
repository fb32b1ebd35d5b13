import { EVERY_MINUTE } from "../../jobs/jobRunner.js";
import {
  enqueueDueCampaigns,
  sendCampaign,
} from "./campaignDelivery.service.js";

export const jobs = [
  { name: "sendCampaign", handle: sendCampaign },
  // Resumes campaigns whose job was lost with a killed process.
  {
    name: "enqueueDueCampaigns",
    cron: EVERY_MINUTE,
    handle: enqueueDueCampaigns,
  },
];
