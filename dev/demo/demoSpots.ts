import { create as createHttpClient } from "axios";

import { createSpot, upvoteSpot } from "@/features/spots/api";
import { hasErrorCode } from "@/shared/api/ApiError";
import { type ApiClient, createApiClient } from "@/shared/api/createApiClient";
import type { AuthResponse, SpotCategory } from "@/shared/api/types";

import { signUpAccount } from "./apiAccount";

const AUTHOR_HANDLES = [
  "slowboat",
  "nighttrain",
  "onebag",
  "topbunk",
  "overland",
  "earlyferry",
  "windowseat",
  "lastbus",
];

type SpotSummary = [
  name: string,
  category: SpotCategory,
  priceLevel: number,
  lat: number,
  lon: number,
  upvotes: number,
];

/** Sample data: the positions are approximate, and the prices are illustrative. */
const DEMO_SPOTS: [SpotSummary, description: string][] = [
  // Bangkok
  [
    ["Pad thai on Maha Chai Road", "food", 1, 13.7528, 100.5048, 7],
    "Cooked over charcoal from five. Skip the long queue: the stall next door is as good.",
  ],
  [
    ["Golden Mount at closing time", "viewpoint", 1, 13.7538, 100.5066, 8],
    "About 340 shallow steps. Go up an hour before it shuts and watch the lights come on.",
  ],
  [
    ["Peppery noodle rolls, Yaowarat", "food", 1, 13.7403, 100.5096, 6],
    "Rolled rice noodles with crispy pork. Share a table, and pay when you leave.",
  ],
  [
    ["Wat Arun from the ferry pier", "viewpoint", 1, 13.7455, 100.4903, 8],
    "The rooftop bars' view, for the price of the cross-river ferry. Best at dusk.",
  ],
  [
    ["Teak guesthouse in Thewet", "stay", 1, 13.7724, 100.5026, 5],
    "Fan rooms around a quiet courtyard, five minutes from the express boat. Thin walls.",
  ],
  [
    ["Wang Lang market lunch", "food", 1, 13.7558, 100.4852, 4],
    "Where the hospital staff eat. Curries over rice from 40 baht; all gone by three.",
  ],
  [
    ["Coin laundry off Phra Athit", "other", 1, 13.7634, 100.4953, 3],
    "Open all night. A wash and dry takes an hour, and the park is across the road.",
  ],
  [
    ["Pod hostel by Hua Lamphong", "stay", 2, 13.7338, 100.5178, 4],
    "Curtains, lockers that fit a big pack, and showers you can use after checking out.",
  ],
  [
    ["Nang Loeng market sweets", "food", 1, 13.7602, 100.5148, 2],
    "An old covered market with coconut puddings and duck noodles. Weekday mornings only.",
  ],
  [
    ["Flower market before dawn", "other", 1, 13.7416, 100.4968, 5],
    "The best cure for jet lag. The lorries of marigolds arrive at about four.",
  ],
  [
    ["Grill stalls at Wongwian Yai", "food", 1, 13.7252, 100.4915, 1],
    "Pork skewers and sticky rice along the platform, for the slow train to the coast.",
  ],
  // Chiang Mai
  [
    ["Khao soi by the north gate", "food", 1, 18.7952, 98.9832, 8],
    "Six stools and one pot. A bowl is 50 baht, and it's usually gone by two.",
  ],
  [
    ["Garden dorm behind the wat", "stay", 1, 18.7868, 98.9804, 6],
    "Eight beds, hammocks and free bananas. The temple bell wakes you at six.",
  ],
  [
    ["Water refill machine", "other", 1, 18.7921, 98.9926, 3],
    "One baht a litre, beside the market entrance. The filter date is on the side.",
  ],
  [
    ["Night market roti cart", "food", 1, 18.7812, 98.9886, 5],
    "Banana and egg roti by the south gate, from six until the dough runs out.",
  ],
  [
    ["Reservoir at sunset", "viewpoint", 1, 18.8062, 98.9506, 7],
    "Walk along the dam with the students as the sun drops behind Doi Suthep.",
  ],
  [
    ["Iron bridge after dark", "viewpoint", 1, 18.784, 99.0049, 2],
    "Lit up every evening, with a breeze off the river. Mind the scooters.",
  ],
  [
    ["Backpack repairs in Santitham", "other", 1, 18.8046, 98.9795, 4],
    "Zips and straps are mended while you wait. Look for the sewing machine outside.",
  ],
  [
    ["Bamboo huts in the hills", "stay", 2, 18.9362, 98.8226, 1],
    "Cold at night, and above the mist in the morning. Breakfast is included.",
  ],
];

/** Signs in as `handle`, after creating the account if it does not exist. */
async function connectAuthor(apiUrl: string, handle: string): Promise<ApiClient> {
  const credentials = { email: `${handle}@example.com`, password: "daypack-demo" };
  try {
    return (await signUpAccount(apiUrl, credentials, handle)).api;
  } catch (error) {
    if (!hasErrorCode(error, "email_taken")) throw error;
  }
  const httpClient = createHttpClient({ baseURL: apiUrl, proxy: false });
  const { token } = await createApiClient(httpClient, () => null).sendRequest<AuthResponse>({
    method: "POST",
    url: "/auth/login",
    data: credentials,
  });
  return createApiClient(httpClient, () => token);
}

/** Shares spots around Bangkok and Chiang Mai. The ids are fixed, so a second call adds nothing. */
export async function uploadDemoSpots(apiUrl: string): Promise<void> {
  const authors = await Promise.all(AUTHOR_HANDLES.map((handle) => connectAuthor(apiUrl, handle)));
  for (const [index, [fields, description]] of DEMO_SPOTS.entries()) {
    const [name, category, priceLevel, lat, lon, upvotes] = fields;
    const id = `00000000-0000-4000-9000-${String(index).padStart(12, "0")}`;
    const author = authors[index % authors.length]!;
    await createSpot(author, id, { name, category, priceLevel, lat, lon, description });
    await Promise.all(authors.slice(0, upvotes).map((voter) => upvoteSpot(voter, id)));
  }
}
