import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { colorScheme } from "nativewind";
import { Modal } from "react-native";
import { LineChart } from "react-native-gifted-charts/dist/LineChart";
import { Path } from "react-native-svg";
import { Overlays } from "@/components/modals/Overlays";
import { Sheet } from "@/components/modals/Sheet";
import { useToast } from "@/stores/toast";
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

test("a failure in a sheet is shown in the sheet, which covers the app's own toast", async () => {
  const app = (visible) => (
    <>
      <Sheet visible={visible} title="Asha">
        <Button label="Remove" onPress={() => Promise.reject(new AppError("storage"))} />
      </Sheet>
      <Overlays />
    </>
  );
  render(app(true));
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Remove" })));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getAllByText(/storage is full/)).toHaveLength(1);
  screen.rerender(app(false));
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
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

// A browser skips a path that it cannot parse. Android's parser throws, which ends the app.
test("every pattern of gaps in a trend gives paths that Android can parse", () => {
  const patterns = (length) =>
    length === 0
      ? [[]]
      : patterns(length - 1).flatMap((rest) => [null, 20 * length].map((value) => [value, ...rest]));
  const paths = [[0], [0, 0], ...[0, 1, 2, 3, 4].flatMap(patterns)].flatMap((values) => {
    const points = values.map((value) => ({ label: "W", value }));
    render(<TrendChart label="Now" points={points} second={{ label: "Before", values }} />);
    act(() => screen.getByRole("img").props.onLayout({ nativeEvent: { layout: { width: 300 } } }));
    return screen.UNSAFE_queryAllByType(Path).map(({ props }) => ({ values, d: props.d ?? "" }));
  });
  const number = String.raw`[\s,]*-?\d+(?:\.\d+)?(?:e-\d+)?(?![\d.])`;
  const commands = new RegExp(String.raw`h${number}|[ML](?:(?:${number}){2})+|Q(?:${number}){4}|Z`, "g");
  const isSound = (d) => /^\s*(M|$)/.test(d) && d.replace(commands, "").trim() === "";
  expect(paths.some(({ d }) => d.includes("Q"))).toBe(true);
  expect(paths.filter(({ d }) => !isSound(d))).toEqual([]);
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

test("a dropdown's search holds while the screen is drawn again, and is forgotten on closing", async () => {
  const select = () => {
    const options = [..."abcdefghi"].map((value) => ({ value, label: `School ${value}${value}` }));
    return <Select label="School" options={options} value={null} onChange={jest.fn()} />;
  };
  render(select());
  fireEvent.press(screen.getByRole("button"));
  fireEvent.changeText(await screen.findByPlaceholderText("Search"), "BB");
  screen.rerender(select());
  fireEvent.press(screen.getByRole("radio"));
  fireEvent.press(screen.getByRole("button"));
  expect(await screen.findAllByRole("radio")).toHaveLength(9);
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
