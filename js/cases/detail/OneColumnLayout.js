import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {ButtonRow} from '../../ui/ButtonRow';
import {DeferredContent} from '../../ui/DeferredContent';
import {IconButton} from '../../ui/IconButton';
import {Screen} from '../../ui/screen/Screen';
import {ScrollContent} from '../../ui/screen/ScrollContent';
import {StackHeader} from '../../ui/screen/StackHeader';
import {ChartAndNotes} from './ChartAndNotes';
import {ChatButton} from './ChatButton';
import {MainSections} from './MainSections';
import {PatientHeading} from './summary/PatientHeading';

/** actions are Button props. */
export function OneColumnLayout({labCase, queries, actions, onPrint}) {
  const strings = useStrings();
  const header = (
    <StackHeader title={strings.caseDetail.title(labCase.caseNumber)}>
      <IconButton icon="printer-outline" label={strings.print.action} onPress={onPrint} />
      <ChatButton labCase={labCase} icon="message-outline" />
    </StackHeader>
  );
  const footer = actions.length > 0 && (
    <ButtonRow>
      {actions.map(action => (
        <Button key={action.label} {...action} />
      ))}
    </ButtonRow>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <MainSections labCase={labCase} queries={queries} heading={<PatientHeading labCase={labCase} />} />
        <DeferredContent>
          <ChartAndNotes labCase={labCase} />
        </DeferredContent>
      </ScrollContent>
    </Screen>
  );
}
