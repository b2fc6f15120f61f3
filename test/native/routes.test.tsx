// The testing library mocks expo-linking, so it must be imported before expo-router.
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { router } from "expo-router";

import { EditorFallback } from "@/components/admin/EditorFallback";
import { UnavailableScreen } from "@/components/count/UnavailableScreen";
import { ErrorState, LoadingState, ScreenError } from "@/components/ui";
import { ServicesProvider } from "@/providers/ServicesProvider";
import { switchAccount } from "@/stores/accountStore";

import type { LOGINS } from "../../dev/demo/logins";
import { buildFixedResponses, type FixedResponses } from "./support/fixedResponses";
import { advanceTime, APP_ROUTES, createIsolatedStandIn } from "./support/renderApp";
import { PHONE_METRICS } from "./support/renderWithSafeArea";
import { resetDevice } from "./support/resetDevice";
import { seedDay, type SeededDay } from "./support/seedDay";
import { StandInDriver } from "./support/standInDriver";

type RouteSetup = {
  user?: keyof typeof LOGINS;
  getParams?: (day: SeededDay) => Record<string, string>;
  prepareShop?: (driver: StandInDriver, day: SeededDay) => Promise<unknown>;
  responses?: FixedResponses;
};

const NOW = "2027-03-10T14:00:00.000Z";
const FALLBACK_COMPONENTS = [
  ScreenError,
  ErrorState,
  LoadingState,
  UnavailableScreen,
  EditorFallback,
];

const ROUTE_NAMES = APP_ROUTES.keys()
  .map((key) => key.replace(/^\.\/|\.tsx$/g, ""))
  .filter((name) => !name.endsWith("_layout"));

const USERS_BY_GROUP = {
  "(admin)": "owner",
  "(clerk)": "clerk",
  "(seller)": "brice",
  "(shared)": "clerk",
};

const SESSION_SETUP: RouteSetup = { getParams: (day) => ({ id: day.endedSession.id }) };
const MOVEMENT_SETUP: RouteSetup = { getParams: (day) => ({ id: day.movementId }) };
const PRODUCT_SETUP: RouteSetup = { getParams: (day) => ({ id: day.productId }) };
const SECTION_SETUP: RouteSetup = { getParams: () => ({ section: "bakery" }) };

/** A route that is not listed is opened by its group's user, with no parameters. */
const ROUTE_SETUPS: Record<string, RouteSetup> = {
  "(admin)/admin/movement/[id]": MOVEMENT_SETUP,
  "(admin)/admin/product/[id]": PRODUCT_SETUP,
  "(admin)/admin/session/[id]/count": {
    getParams: ({ endedSession, countId }) => ({ id: endedSession.id, countId }),
  },
  "(admin)/admin/session/[id]/explanation": SESSION_SETUP,
  "(admin)/admin/session/[id]/forgotten-movement": SESSION_SETUP,
  "(admin)/admin/session/[id]/index": SESSION_SETUP,
  "(admin)/admin/session/[id]/takings": SESSION_SETUP,
  "(admin)/admin/statement": { getParams: ({ sellerId }) => ({ sellerId }) },
  "(admin)/admin/trace": { getParams: ({ productId }) => ({ productId }) },
  "(admin)/admin/user/[id]": { getParams: (day) => ({ id: day.sellerId }) },
  "(auth)/setup": {
    responses: { getStatus: { serverId: "new", hasUsers: false, time: NOW, businessName: null } },
  },
  "(clerk)/clerk/movement/[id]": MOVEMENT_SETUP,
  "(clerk)/clerk/receipt": SECTION_SETUP,
  "(clerk)/clerk/return": SECTION_SETUP,
  "(seller)/seller/check": {
    user: "aicha",
    prepareShop: (driver, day) => driver.signHandover(day.openSession, { Baguette: 20 }),
  },
  "(seller)/seller/count-products": { getParams: (day) => ({ productIds: day.productId }) },
  "(seller)/seller/explanation/[id]": { ...SESSION_SETUP, user: "aicha" },
  "(seller)/seller/opening": { user: "mireille" },
  "(seller)/seller/product/[id]": PRODUCT_SETUP,
  "(seller)/seller/session/[id]": { ...SESSION_SETUP, user: "aicha" },
  "(seller)/seller/take-over": { user: "aicha" },
  "(shared)/witness": SECTION_SETUP,
  outbox: { user: "clerk" },
};

function createClient({ client }, responses: FixedResponses) {
  async function sendRequest(connection, name, request) {
    try {
      return responses[name] ?? (await client.sendRequest(connection, name, request));
    } catch (error) {
      console.error(`${name} failed: ${error.message}`);
      throw error;
    }
  }
  return { ...client, sendRequest };
}

function listHostElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");
}

/** The test renderer has no layout pass, and charts and lists draw nothing until they have a size. */
function fireLayoutEvents() {
  for (const view of listHostElements().filter(({ props }) => props.onLayout)) {
    fireEvent(view, "layout", { nativeEvent: { layout: PHONE_METRICS.frame }, persist() {} });
  }
}

async function openRoute(segments: string[], setup: RouteSetup = {}) {
  const { user = USERS_BY_GROUP[segments[0]], getParams, prepareShop, responses } = setup;
  const standIn = createIsolatedStandIn();
  const driver = new StandInDriver(standIn.shop);
  const day = await seedDay(driver);
  await prepareShop?.(driver, day);

  const client = createClient(standIn, { ...buildFixedResponses(driver), ...responses });
  renderRouter("./app", {
    wrapper: ({ children }) => (
      <ServicesProvider client={client} addressSource={standIn.addressSource}>
        {children}
      </ServicesProvider>
    ),
  });
  await advanceTime();
  if (user)
    act(() =>
      switchAccount(standIn.shop.issueToken(standIn.shop.getAccount(driver.staff[user].id))),
    );
  await advanceTime();
  act(() => router.navigate({ pathname: `/${segments.join("/")}`, params: getParams?.(day) }));
  await advanceTime();
  fireLayoutEvents();
  await advanceTime();
}

function listRenderedFallbacks() {
  return FALLBACK_COMPONENTS.filter(
    (component) => screen.UNSAFE_queryAllByType(component).length > 0,
  ).map(({ name }) => name);
}

/** React Native throws on these, but the test renderer accepts them. */
function listStringsOutsideText() {
  return listHostElements()
    .filter(({ type }) => type !== "Text")
    .flatMap(({ children }) => children.filter((child) => typeof child === "string"));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.spyOn(console, "error").mockClear();
  await resetDevice();
});

it.each(ROUTE_NAMES.filter((name) => name !== "index"))("renders %s", async (name) => {
  const segments = name.split("/").filter((segment) => segment !== "index");
  await openRoute(segments, ROUTE_SETUPS[name]);

  expect(console.error).not.toHaveBeenCalled();
  expect(screen).toHaveSegments(segments);
  expect(listRenderedFallbacks()).toEqual([]);
  expect(listStringsOutsideText()).toEqual([]);
});

it("redirects the index route to the user's home", async () => {
  await openRoute([], { user: "clerk" });
  expect(screen).toHavePathname("/clerk");
});

it("has parameters for every dynamic route", () => {
  const dynamicNames = ROUTE_NAMES.filter((name) => name.includes("["));
  expect(dynamicNames.filter((name) => !ROUTE_SETUPS[name]?.getParams)).toEqual([]);
});
