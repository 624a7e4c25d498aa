export function generatePatients(faker, {organization: practice}, patientCount) {
  return Array.from({length: patientCount}, (_, index) => ({
    id: `${practice.id}-patient-${index}`,
    practiceId: practice.id,
    fullName: `${faker.person.firstName()} ${faker.person.lastName()}`,
    birthYear: faker.number.int({min: 1942, max: 2002}),
    reference: faker.datatype.boolean(0.8) ? `P-${2000 + index}` : null,
    createdAt: practice.createdAt,
  }));
}
