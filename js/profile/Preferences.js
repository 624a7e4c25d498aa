import {formatTooth, TOOTH_NOTATIONS} from '../../functions/domain/teeth';
import {useAccount} from '../account/AccountProvider';
import {LANGUAGES} from '../strings/localization';
import {useStrings} from '../strings/LocalizationProvider';
import {useToothNotation} from '../teeth/ToothNotationProvider';
import {RowGroup} from '../ui/lists/RowGroup';
import {PreferenceRow} from './PreferenceRow';

const UPPER_RIGHT_FIRST_MOLAR = 16;

export function Preferences() {
  const strings = useStrings();
  const {user} = useAccount();
  const toothNotation = useToothNotation();
  return (
    <RowGroup>
      <PreferenceRow
        fieldName="toothNotation"
        icon="tooth-outline"
        title={strings.profile.toothNotation}
        hint={strings.profile.notationHint}
        selectedValue={toothNotation}
        options={TOOTH_NOTATIONS.map(notation => ({
          value: notation,
          title: strings.teeth.notations[notation],
          subtitle: strings.profile.notationExample(formatTooth(UPPER_RIGHT_FIRST_MOLAR, notation)),
        }))}
      />
      <PreferenceRow
        fieldName="language"
        icon="translate"
        title={strings.profile.language}
        hint={strings.profile.languageHint}
        selectedValue={user.language}
        options={[
          {value: null, title: strings.profile.deviceLanguage},
          ...LANGUAGES.map(language => ({value: language, title: strings.profile.languages[language]})),
        ]}
      />
    </RowGroup>
  );
}
