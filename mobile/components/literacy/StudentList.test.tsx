import { LIMITS } from "@field/core";
import { act, screen, waitFor } from "@testing-library/react-native";
import { choose, createDistrict, openApp, server, setOnline, tap, type } from "@/test/app";

const SEARCH = "Search by name or ID";
let district;
beforeEach(async () => void (district = await createDistrict(server.admin)));

const expectListed = (names) =>
  waitFor(() => {
    const rows = screen.queryAllByRole("button", { name: /Grade 5/ });
    expect(rows).toHaveLength(names.length);
    for (const name of names) screen.getByRole("button", { name: new RegExp(`^${name}`) });
  });

test("the list narrows by name, ID and group", async () => {
  const [asha, ravi] = await district.addStudents(["Asha", "Ravi", "चाँदनी"]);
  await district.addToGroup(await district.addGroup(), [asha]);
  await openApp(district.teacher, "Students");
  await expectListed(["Asha", "Ravi", "चाँदनी"]);
  await type(SEARCH, "चांद");
  await expectListed(["चाँदनी"]);
  await type(SEARCH, ravi.id.slice(0, 8).toUpperCase());
  await expectListed(["Ravi"]);
  await choose("Group", "Sunflowers");
  await screen.findByText("Nothing matches");
  await tap("Clear");
  await expectListed(["Asha"]);
});

test("a row's size that is reported after the search has shortened the list is ignored", async () => {
  await district.addStudents(["Asha", "Mina", "Ravi"]);
  await openApp(district.teacher, "Students");
  await expectListed(["Asha", "Mina", "Ravi"]);
  const [lastRow] = screen.root.findAll(({ props }) => props.index === 2 && props.onLayout);
  const { onLayout } = lastRow.find(({ type }) => typeof type === "string").props;
  await type(SEARCH, "आशा");
  await expectListed(["Asha"]);
  await act(async () => onLayout({ nativeEvent: { layout: { width: 360, height: 80 } } }));
  await expectListed(["Asha"]);
});

test("an archived school can be chosen, and two groups of one name are told apart", async () => {
  const { school, addGroup, addStudents, addToGroup, level } = district;
  await addGroup({ name: "Sun" });
  await addToGroup(await addGroup({ name: "Sun", levelId: level(2).id }), await addStudents(["Asha"]));
  await addStudents(["Ravi"]);
  await server.admin.save("schools", { ...school, name: "GPS Pali", archived: true, updatedAt: undefined });
  await openApp(await server.admin.invite("director"), "Students");
  await choose("School", "GPS Pali · Archived");
  await expectListed(["Asha", "Ravi"]);
  await choose("Group", "Sun · Letter");
  await expectListed(["Asha"]);
});

test("head office searches on the server, and offline is never told that there are no students", async () => {
  await district.addStudents(["Rukhsar", "Mohan"]);
  await openApp(await server.admin.invite("director"), "Students");
  await screen.findByText("Find a student");
  await type(SEARCH, "rukh");
  await expectListed(["Rukhsar"]);
  await setOnline(false);
  await type(SEARCH, "mohan");
  await screen.findByText("Not loaded on this phone");
});

test("head office is told when a search has more matches than it brings", async () => {
  await district.addStudents(LIMITS.searchResults + 1);
  await openApp(await server.admin.invite("director"), "Students");
  await type(SEARCH, "child");
  await screen.findByText(/^Only the closest 200 are shown/);
  await type(SEARCH, "child 201");
  await screen.findByText("1 student");
});

test("center staff reach the list from More, where a deleted student shows as deleted", async () => {
  const students = await district.addStudents(["Asha"]);
  await district.enrol(await district.addBatch(), students);
  await district.deleteStudent(students[0]);
  await openApp(district.tutor);
  await tap("More", "tab");
  await tap(/^Students/);
  await tap(/^Deleted student/);
  await screen.findByText(/personal details and photo were deleted/);
  expect(screen.queryByText(/Asha|Kamla|Date of birth/)).toBeNull();
  expect(screen.queryByRole("button", { name: /Edit|Record|Request/ })).toBeNull();
});
