import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { colorScheme } from "nativewind";
import { LineChart } from "react-native-gifted-charts/dist/LineChart";
import { useToast } from "@/components/modals/toast";
import { palettes } from "@/contexts/tokens";
import { AppError } from "@/locales/errors";
import { BarChart, Button, DateInput, QueryState, Ring, Select, Text, TrendChart } from ".";

test("on Android, classes take their colours from the theme, and a target is 48 dp", () => {
  render(<Button variant="secondary" label="Save" onPress={jest.fn()} />);
  for (const scheme of ["dark", "light"] as const) {
    act(() => colorScheme.set(scheme));
    expect(screen.getByRole("button")).toHaveStyle({
      minHeight: 48,
      backgroundColor: palettes[scheme].raised,
    });
    expect(screen.getByText("Save")).toHaveStyle({
      fontSize: 16,
      lineHeight: 24,
      color: palettes[scheme].ink,
    });
  }
});

test("a button acts once on a double tap, shows a failure, and then works again", async () => {
  let fail;
  const onPress = jest.fn(() => new Promise((_resolve, reject) => (fail = reject)));
  render(<Button label="Save" onPress={onPress} />);
  const button = screen.getByRole("button");
  act(() => void [fireEvent.press(button), fireEvent.press(button)]);
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();

  await act(async () => fail(new AppError("storage")));
  expect(useToast.getState().current).toMatchObject({
    tone: "low",
    message: expect.stringMatching(/storage is full/),
  });
  fireEvent.press(button);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test("rings and charts speak their figures", () => {
  render(
    <>
      <Ring label="Attendance" percent={66.7} />
      <Ring label="Completion" percent={null} />
      <BarChart
        label="Levels"
        bars={[
          { label: "Letter", value: 2 },
          { label: "Word", value: 0 },
        ]}
      />
    </>,
  );
  expect(screen.getAllByRole("img").map((picture) => picture.props["aria-label"])).toEqual([
    "Attendance: 66.7%",
    "Completion: no figure",
    "Levels: Letter 2, Word 0",
  ]);
  expect(screen.getByText("—")).toBeOnTheScreen();
});

test("a trend breaks at a missing value, and not at a zero", () => {
  const points = [80, 0, null, 60].map((value, index) => ({ label: `W${index + 1}`, value }));
  render(<TrendChart label="Attendance" points={points} />);
  const chart = screen.getByRole("img", { name: "Attendance: W1 80%, W2 0%, W3 no figure, W4 60%" });
  act(() => chart.props.onLayout({ nativeEvent: { layout: { width: 300 } } }));
  expect(screen.UNSAFE_getByType(LineChart).props.dataSet).toMatchObject([
    { startIndex: 0, endIndex: 1 },
    { startIndex: 3, endIndex: 3 },
  ]);
});

test("a dropdown names its choice and reports a new one", async () => {
  const onChange = jest.fn();
  const options = Object.freeze([
    Object.freeze({ value: "a", label: "Rampur" }),
    { value: "b", label: "Sitapur" },
  ]);
  render(<Select label="Center" options={options} value="a" onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: "Center: Rampur" }));
  expect(await screen.findByRole("radio", { name: "Rampur" })).toBeChecked();
  fireEvent.press(screen.getByRole("radio", { name: "Sitapur" }));
  expect(onChange.mock.calls).toEqual([["b"]]);
  expect(screen.queryByRole("radio")).toBeNull();
});

test("a date keeps its day through the picker, at either end of the day", () => {
  const onChange = jest.fn();
  render(<DateInput label="Born" value="2017-11-01" onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: "Born: 1 Nov 2017" }));
  const { value, onValueChange } = (DateTimePickerAndroid.open as any).mock.calls[0][0];
  expect(value).toEqual(new Date(2017, 10, 1));
  onValueChange({}, new Date(2017, 10, 2, 0, 15));
  onValueChange({}, new Date(2017, 10, 2, 23, 45));
  expect(onChange.mock.calls).toEqual([["2017-11-02"], ["2017-11-02"]]);
});

test.each([
  [{ data: "Figures", error: new AppError("offline") }, "Figures"],
  [{ data: undefined, error: new AppError("offline") }, "Not loaded on this phone"],
  [{ data: undefined, error: new AppError("server") }, "Could not load this"],
])("a query shows its data, or else why there is none (%#)", (query, shown) => {
  render(<QueryState query={{ ...query, refetch: jest.fn() }}>{(data) => <Text>{data}</Text>}</QueryState>);
  expect(screen.getByText(shown)).toBeOnTheScreen();
});
