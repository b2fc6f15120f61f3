import { router, Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import Store from "lucide-react-native/icons/store";
import { useState } from "react";

import { Button, DiscardGuard, Screen, TabNavigator } from "@/components/ui";

function EmptyRoute() {
  return null;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

describe("DiscardGuard", () => {
  function DirtyForm() {
    const [isDirty, setIsDirty] = useState(true);

    function saveForm() {
      setIsDirty(false);
      router.back();
    }

    return (
      <Screen back title="Form">
        <DiscardGuard dirty={isDirty} />
        <Button label="Save" onPress={saveForm} />
      </Screen>
    );
  }

  beforeEach(() => {
    renderRouter({ _layout: () => <Stack />, index: EmptyRoute, form: DirtyForm });
    act(() => router.push("/form"));
  });

  it("stays on the form when the user keeps editing", () => {
    pressButton("Back");
    pressButton("Keep editing");
    expect(screen).toHavePathname("/form");
  });

  it("leaves the form when the user confirms", () => {
    pressButton("Back");
    pressButton("Leave");
    expect(screen).toHavePathname("/");
  });

  it("leaves without confirmation after a save", () => {
    pressButton("Save");
    expect(screen).toHavePathname("/");
  });
});

describe("TabNavigator", () => {
  const tabs = [
    { name: "index", label: "Shelf", icon: Store },
    { name: "takings", label: "Takings", icon: Store },
  ];

  beforeEach(() => {
    renderRouter({
      _layout: () => <TabNavigator tabs={tabs} />,
      index: EmptyRoute,
      takings: EmptyRoute,
      unlisted: EmptyRoute,
    });
  });

  it("navigates to the pressed tab", () => {
    fireEvent.press(screen.getByRole("tab", { name: "Takings" }));
    expect(screen).toHavePathname("/takings");
  });

  it("hides the tab bar on a route that is not a tab", () => {
    act(() => router.push("/unlisted"));
    expect(screen.queryAllByRole("tab")).toHaveLength(0);
  });
});
