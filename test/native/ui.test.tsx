import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";

import {
  Button,
  CardList,
  ConsumedInsets,
  DayPickerDialog,
  Dialog,
  DialogsHiddenContext,
  Figure,
  ListRow,
  NumberField,
  PinDialog,
  RangePickerDialog,
  Screen,
  SelectField,
} from "@/components/ui";

import { PHONE_METRICS, renderWithSafeArea } from "./support/renderWithSafeArea";

jest.useFakeTimers();

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

describe("Button", () => {
  it("shows its disabledReason", () => {
    renderWithSafeArea(
      <Button label="Close" disabledReason="Validate first." onPress={jest.fn()} />,
    );
    expect(screen.getByText("Validate first.")).toBeOnTheScreen();
  });

  it.each([{ loading: true }, { disabledReason: "Validate first." }])(
    "ignores a press with %p",
    (props) => {
      const onPress = jest.fn();
      renderWithSafeArea(<Button label="Close" onPress={onPress} {...props} />);
      pressButton("Close");
      expect(onPress).not.toHaveBeenCalled();
    },
  );
});

describe("Figure", () => {
  it("reduces its font size to fit nine digits in 100 px", () => {
    renderWithSafeArea(<Figure value="888,888,888" />);
    fireEvent(screen.getByText("888,888,888"), "layout", {
      nativeEvent: { layout: { width: 100 } },
    });
    expect(screen.getByText("888,888,888")).toHaveStyle({ fontSize: 14 });
  });
});

describe("NumberField", () => {
  function PriceField() {
    const [value, setValue] = useState(null);
    return <NumberField label="Price" decimals={2} value={value} onChange={setValue} />;
  }

  it("keeps a trailing decimal separator while the user types", () => {
    renderWithSafeArea(<PriceField />);
    fireEvent.changeText(screen.getByLabelText("Price"), "1234.");
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("1,234.");
  });

  it("displays a value set by its parent", () => {
    renderWithSafeArea(<NumberField label="Price" value={5} onChange={jest.fn()} />);
    screen.rerender(<NumberField label="Price" value={40800} onChange={jest.fn()} />);
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("40,800");
  });
});

describe("SelectField", () => {
  it("reports the option selected in the native picker", () => {
    const onChange = jest.fn();
    const options = [{ value: "pastry", label: "Pastry" }];
    renderWithSafeArea(
      <SelectField label="Section" options={options} value={null} onChange={onChange} />,
    );
    fireEvent.press(screen.getByLabelText("Section"));
    fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "pastry");
    expect(onChange).toHaveBeenCalledWith("pastry");
  });
});

describe("Dialog", () => {
  it("renders nothing while DialogsHiddenContext is true", () => {
    renderWithSafeArea(
      <DialogsHiddenContext value>
        <Dialog visible title="Excuse" onClose={jest.fn()} />
      </DialogsHiddenContext>,
    );
    expect(screen.queryByText("Excuse")).toBeNull();
  });
});

describe("PinDialog", () => {
  function submitPin(pin, props = {}) {
    const onSubmit = jest.fn();
    renderWithSafeArea(
      <PinDialog visible title="Sign" onSubmit={onSubmit} onClose={jest.fn()} {...props} />,
    );
    fireEvent.changeText(screen.getByLabelText("PIN"), pin);
    fireEvent(screen.getByLabelText("PIN"), "submitEditing");
    return onSubmit;
  }

  it("submits only the digits typed", () => {
    expect(submitPin("12a34")).toHaveBeenCalledWith("1234");
  });

  it("clears the field on submission", () => {
    submitPin("1234");
    expect(screen.getByLabelText("PIN")).toHaveDisplayValue("");
  });

  it("rejects a PIN of three digits", () => {
    expect(submitPin("123")).not.toHaveBeenCalled();
    expect(screen.getByText("Enter 4 to 6 digits.")).toBeOnTheScreen();
  });

  it("does not submit while busy", () => {
    expect(submitPin("1234", { busy: true })).not.toHaveBeenCalled();
  });
});

describe("calendar dialogs", () => {
  const initialRange = { from: "2027-01-07", to: "2027-01-07" };

  it("disables the days after maxDay", () => {
    renderWithSafeArea(
      <DayPickerDialog
        visible
        value="2027-01-07"
        maxDay="2027-01-08"
        onChange={jest.fn()}
        onClose={jest.fn()}
      />,
    );
    expect(screen.getByLabelText("Friday 8 January 2027")).toBeEnabled();
    expect(screen.getByLabelText("Saturday 9 January 2027")).toBeDisabled();
  });

  it("orders a range selected from its last day", () => {
    const onChange = jest.fn();
    renderWithSafeArea(
      <RangePickerDialog visible value={initialRange} onChange={onChange} onClose={jest.fn()} />,
    );
    pressButton("Tuesday 5 January 2027");
    pressButton("Previous month");
    pressButton("Monday 28 December 2026");
    pressButton("Apply");
    expect(onChange).toHaveBeenCalledWith({ from: "2026-12-28", to: "2027-01-05" });
  });

  it("refuses a range longer than maxDayCount", () => {
    renderWithSafeArea(
      <RangePickerDialog
        visible
        value={initialRange}
        maxDayCount={7}
        onChange={jest.fn()}
        onClose={jest.fn()}
      />,
    );
    pressButton("Friday 1 January 2027");
    pressButton("Friday 8 January 2027");
    expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
  });
});

describe("Screen", () => {
  const emptyScreen = <Screen testID="screen">{null}</Screen>;

  it("pads the bottom safe-area inset", () => {
    renderWithSafeArea(emptyScreen);
    expect(screen.getByTestId("screen")).toHaveStyle({
      paddingBottom: PHONE_METRICS.insets.bottom,
    });
  });

  it("does not pad an inset that a bar has consumed", () => {
    renderWithSafeArea(<ConsumedInsets edge="bottom">{emptyScreen}</ConsumedInsets>);
    expect(screen.getByTestId("screen")).toHaveStyle({ paddingBottom: 0 });
  });
});

describe("CardList", () => {
  it("mounts only the first batch of a long list", () => {
    const names = Array.from({ length: 1000 }, (_, index) => `Product ${index}`);
    renderWithSafeArea(
      <CardList
        data={names}
        keyExtractor={(name) => name}
        renderItem={({ item }) => <ListRow title={item} />}
      />,
    );
    expect(screen.getAllByText(/^Product/)).toHaveLength(12);
  });
});
