import {getDocFromServer} from 'firebase/firestore';
import {fetchUnevaluatedExpressions} from './support/ruleCoverage';
import {setUpRulesProject} from './support/rulesProject';

const PARTLY_TESTED_RULES = `rules_version = '2';
service cloud.firestore {
  match /databases/{database}/documents/users/{userId} {
    allow get: if request.auth.uid == userId || resource.data.role == 'employee';
    allow delete: if request.auth != null;
  }
}`;

const {coverageUrl, getReference} = setUpRulesProject('demo-rules-coverage', PARTLY_TESTED_RULES);

it('reports each rule and each operand that no request evaluated', async () => {
  await getDocFromServer(getReference('dentist', 'users/dentist'));

  const expressions = await fetchUnevaluatedExpressions(coverageUrl);

  expect(expressions).toEqual(["4: resource.data.role == 'employee'", '5: request.auth != null']);
});
