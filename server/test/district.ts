// A small organisation to test in, written through the API.
import { addDays, dayAt } from "@field/core";
import type { Staff } from "./client";

export const IST = 330;

/** A school and centers, with a coordinator over all, a tutor at the centers and a teacher (a tutor) at the school. */
export async function createDistrict(admin: Staff, centerNames = ["Rampur"]) {
  /** The date `offset` days from the server's today. */
  const day = (offset = 0) => addDays(dayAt(admin.backend.now(), IST), offset);
  const programs = await admin.synced("programs");
  const programId = programs.find(({ code }) => code === "skills").id;
  const literacyProgramId = programs.find(({ code }) => code === "literacy_numeracy").id;
  const level = (order, subject = "literacy") =>
    admin.rows("levels").find((row) => row.subject === subject && row.order === order);

  const school = await admin.save("schools", {
    name: "GPS Khairabad",
    district: "Sitapur",
    state: "Uttar Pradesh",
  });
  const centers = await admin.saveAll(
    "centers",
    centerNames.map((name) => ({ name, district: "Sitapur" })),
  );
  const atSchool = [{ schoolId: school.id }];
  const atCenters = centers.map(({ id }) => ({ centerId: id }));
  const coordinator = await admin.invite("coordinator", [...atSchool, ...atCenters]);
  const tutor = await admin.invite("tutor", atCenters);
  const teacher = await admin.invite("tutor", atSchool, "Test teacher");
  const skillClass = await coordinator.save("skillClasses", { programId, title: "Digital basics" });

  const studentFields = (fields = {}) => ({
    name: "Asha Verma",
    gender: "f",
    dob: day(-4000),
    grade: 5,
    schoolId: school.id,
    guardianName: "Kamla Verma",
    consent: true,
    ...fields,
  });

  return {
    day,
    programId,
    literacyProgramId,
    level,
    school,
    centers,
    skillClass,
    admin,
    coordinator,
    tutor,
    teacher,
    studentFields,
    /** Takes a count, or a list of names. */
    addStudents(names) {
      const list =
        typeof names === "number" ? Array.from({ length: names }, (_, index) => `Child ${index + 1}`) : names;
      return coordinator.saveAll(
        "students",
        list.map((name) => studentFields({ name })),
      );
    },
    /** Runs from 60 days ago to 60 days ahead, on every day of the week. */
    addBatch: (fields = {}) =>
      coordinator.save("batches", {
        classId: skillClass.id,
        centerId: centers[0].id,
        startDate: day(-60),
        endDate: day(60),
        tutorIds: [tutor.id],
        weekdays: [1, 2, 3, 4, 5, 6, 7],
        ...fields,
      }),
    addGroup: (fields = {}) =>
      coordinator.save("groups", {
        schoolId: school.id,
        subject: "literacy",
        levelId: level(1).id,
        name: "Sunflowers",
        tutorId: teacher.id,
        ...fields,
      }),
    enrol: (batch, students, fields = {}) =>
      coordinator.saveAll(
        "enrolments",
        students.map(({ id }) => ({
          batchId: batch.id,
          studentId: id,
          completion: "in_progress",
          ...fields,
        })),
      ),
    addToGroup: (group, students, fields = {}) =>
      coordinator.saveAll(
        "groupMembers",
        students.map(({ id }) => ({ groupId: group.id, studentId: id, joinedAt: day(-100), ...fields })),
      ),
    /** Files a request for a student and approves it. */
    async deleteStudent(student) {
      const request = await coordinator.save("deletionRequests", {
        studentId: student.id,
        reason: "The family asked",
      });
      await admin.call("POST", `/admin/deletion-requests/${request.id}/approve`);
    },
  };
}

/** A district with one running batch of `size` students. `markOf` gives the fields of a mark for today. */
export async function createRunningBatch(admin: Staff, size) {
  const district = await createDistrict(admin);
  const batch = await district.addBatch();
  const students = await district.addStudents(size);
  const enrolments = await district.enrol(batch, students);
  const markOf = (student, fields = {}) => ({
    batchId: batch.id,
    studentId: student.id,
    date: district.day(),
    status: "present",
    ...fields,
  });
  return { ...district, batch, students, enrolments, markOf };
}
