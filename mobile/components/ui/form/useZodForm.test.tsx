import { studentSchema } from "@field/core";
import { act, renderHook } from "@testing-library/react-native";
import { useZodForm } from "./useZodForm";

const id = "69b6f3cd-0000-4000-8000-000000000000";
const stored = {
  name: "12",
  gender: "f",
  dob: "2015-01-01",
  grade: 5,
  schoolId: id,
  guardianName: "Kamla",
  consent: true,
} as const;

async function faultsAfter(typed, editing) {
  const { result } = renderHook(() => useZodForm(studentSchema, stored, { editing }));
  let faults = [];
  await act(async () => {
    for (const [name, value] of Object.entries(typed)) result.current.setValue(name as any, value);
    await result.current.handleSubmit(jest.fn(), (errors) => void (faults = Object.keys(errors)))();
  });
  return faults;
}

test("a stored value that a newer rule rejects blocks no other edit, but is judged once touched", async () => {
  expect(await faultsAfter({ grade: "6" }, true)).toEqual([]);
  expect(await faultsAfter({ name: "13", grade: "60" }, true)).toEqual(["name", "grade"]);
  expect(await faultsAfter({ grade: "6" }, false)).toEqual(["name"]);
});
