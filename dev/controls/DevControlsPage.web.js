import {useState} from 'react';
import logins from '../logins.json';
import {expireSubscription} from './expireSubscription';
import {FAKE_SETTINGS} from './fakeSettings';
import {getStoredMode, setStoredMode} from './storedModes';

const PAGE_CSS = `
  main { flex: 1; overflow: auto; padding: 24px max(16px, 50% - 320px); color-scheme: light; color: #10262a;
    background: #f2f6f6; font: 15px/1.5 system-ui, sans-serif; accent-color: #0a7878; }
  h1, input { margin: 0; }
  a { color: #0a7878; }
  h2 { margin: 0 0 4px; font-size: 17px; }
  p { margin: 4px 0; }
  section { margin-top: 16px; padding: 16px; border-radius: 16px; background: #fff; }
  label { display: flex; align-items: center; gap: 8px; min-height: 44px; }
  button { min-height: 44px; margin-top: 8px; padding: 0 20px; border: 0; border-radius: 22px; color: #fff;
    background: #0a7878; font: inherit; font-weight: 600; cursor: pointer; }
  dl { margin: 0; }
  dl div { display: flex; flex-wrap: wrap; padding: 8px 0; border-top: 1px solid #dde6e6; }
  dt { flex: 0 0 340px; max-width: 100%; }
  dd { margin: 0; }
  code { user-select: all; }
`;

function ModeSection({fakeName}) {
  const {title, labelsByMode} = FAKE_SETTINGS[fakeName];
  return (
    <section role="radiogroup" aria-label={title}>
      <h2>{title}</h2>
      {Object.entries(labelsByMode).map(([mode, label]) => (
        <label key={mode}>
          <input
            type="radio"
            name={fakeName}
            defaultChecked={mode === getStoredMode(fakeName)}
            onChange={() => setStoredMode(fakeName, mode)}
          />
          {label}
        </label>
      ))}
    </section>
  );
}

function PlanSection({firebase, project}) {
  const [outcome, setOutcome] = useState('');
  const expirePlan = async () => setOutcome(await expireSubscription(firebase, project).catch(error => error.message));
  return (
    <section>
      <h2>Plan</h2>
      <p>Acts on the account that is signed in to the app in this browser.</p>
      <button type="button" onClick={expirePlan}>
        Expire my plan now
      </button>
      <p role="status">{outcome}</p>
    </section>
  );
}

function LoginsSection() {
  return (
    <section>
      <h2>Logins</h2>
      <p>
        Password: <code>{logins.password}</code>
      </p>
      <dl>
        {logins.accounts.map(({email, description}) => (
          <div key={email}>
            <dt>{description}</dt>
            <dd>
              <code>{email}</code>
            </dd>
          </div>
        ))}
      </dl>
    </section>
  );
}

export function DevControlsPage({firebase, project}) {
  return (
    <main>
      <title>Cuspline dev controls</title>
      <style>{PAGE_CSS}</style>
      <h1>Dev controls</h1>
      <p>
        Keep{' '}
        <a href="/" target="_blank">
          the app
        </a>{' '}
        open in another tab. A change here applies to its next call.
      </p>
      {Object.keys(FAKE_SETTINGS).map(fakeName => (
        <ModeSection key={fakeName} fakeName={fakeName} />
      ))}
      <PlanSection firebase={firebase} project={project} />
      <LoginsSection />
    </main>
  );
}
