import { screen } from "@testing-library/react-native";
import { createDistrict, goTo, openApp, server, setOnline, tap } from "@/test/app";

let district;
beforeAll(async () => void (district = await createDistrict(server.admin)));

async function requestFor(name) {
  const [student] = await district.addStudents([name]);
  const request = await district.teacher.save("deletionRequests", {
    studentId: student.id,
    reason: "The family asked",
  });
  const studentNow = async () =>
    (await district.teacher.synced("students")).find(({ id }) => id === student.id);
  return { request, studentNow };
}

test("approving asks first, then erases the student", async () => {
  const { studentNow } = await requestFor("Meena Kumari");
  await openApp(server.admin, "AdminDeletions");
  await screen.findByText("Meena Kumari");
  await tap("Approve");
  await screen.findByText("Delete the data of Meena Kumari?");
  await tap("Cancel");
  expect(await studentNow()).toMatchObject({ status: "active" });

  await tap("Approve");
  await tap("Delete for good");
  await screen.findByText("No open requests");
  expect(await studentNow()).toMatchObject({ status: "deleted", name: "" });
  await tap("Decided", "radio");
  await screen.findByText("Deleted student");
  expect(screen.queryByText(/Meena|The family asked/)).toBeNull();
});

test("offline, nothing can be approved unseen; rejecting keeps the student", async () => {
  const { studentNow } = await requestFor("Ravi Pal");
  await openApp(server.admin);
  await setOnline(false);
  await goTo("AdminDeletions");
  await screen.findByText("Name not loaded");
  expect(screen.queryByRole("button", { name: "Approve" })).toBeNull();

  await setOnline(true);
  await tap("Reject");
  await tap("Reject request");
  await screen.findByText("No open requests");
  expect(await studentNow()).toMatchObject({ status: "active", name: "Ravi Pal" });
});

test("a request that another admin has decided says so, and leaves the list", async () => {
  const { request, studentNow } = await requestFor("Sana Ali");
  await openApp(server.admin, "AdminDeletions");
  await tap("Approve");
  await server.admin.call("POST", `/admin/deletion-requests/${request.id}/reject`);
  await tap("Delete for good");
  await screen.findByText("Another admin has already decided this request.");
  await screen.findByText("No open requests");
  expect(await studentNow()).toMatchObject({ name: "Sana Ali" });
});

test("a request with no student deletes the requester's account", async () => {
  await district.tutor.save("deletionRequests", { reason: "I have left" });
  await openApp(server.admin, "AdminDeletions");
  await screen.findByText("Their own staff account");
  await tap("Approve");
  await screen.findByText(/The account is disabled/);
  await tap("Delete for good");
  await screen.findByText("No open requests");
  expect(await server.admin.synced("users")).toContainEqual(
    expect.objectContaining({ id: district.tutor.id, name: "", email: "", status: "disabled" }),
  );
});
