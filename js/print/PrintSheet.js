import {getCountry} from 'react-native-localize';
import {CAN_SHARE_PDF, printHtml, sharePdf} from '../../src/components/Print';
import {combineQueries} from '../services/queries/combineQueries';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {useToothFormatters} from '../teeth/useToothFormatters';
import {Button} from '../ui/Button';
import {QueryState} from '../ui/QueryState';
import {Sheet} from '../ui/Sheet';
import {CardSkeleton} from '../ui/Skeleton';
import {Text} from '../ui/Text';
import {useAction} from '../ui/useAction';
import {getPaperSize} from './paperSize';
import {renderPrescriptionHtml} from './renderPrescriptionHtml';

function OutputButton({documents, openDialog, onSuccess, ...buttonProps}) {
  const strings = useStrings();
  const context = {strings, formatters: useFormatters(), toothFormatters: useToothFormatters()};
  const outputAction = useAction(
    () =>
      openDialog({
        html: renderPrescriptionHtml(documents, context),
        paperSize: getPaperSize(getCountry()),
        fileName: `prescription-${documents.labCase.caseNumber}.pdf`,
      }),
    {requiresNetwork: false, onSuccess},
  );
  return <Button isBusy={outputAction.isPending} onPress={() => outputAction.run()} {...buttonProps} />;
}

/** It closes only after the system's dialog, because iOS cannot present a dialog while a modal is being dismissed. */
export function PrintSheet({labCase, queries: {lines, amendments, practice, lab}, onClose}) {
  const texts = useStrings().print;

  function renderButtons(loadedDocuments) {
    const outputProps = {documents: {labCase, ...loadedDocuments}, onSuccess: onClose};
    return (
      <>
        <OutputButton
          label={CAN_SHARE_PDF ? texts.print : texts.printOrSave}
          icon="printer-outline"
          openDialog={printHtml}
          {...outputProps}
        />
        {CAN_SHARE_PDF && (
          <OutputButton
            label={texts.sharePdf}
            icon="export-variant"
            variant="tonal"
            openDialog={sharePdf}
            {...outputProps}
          />
        )}
      </>
    );
  }

  return (
    <Sheet title={texts.title} onClose={onClose}>
      <Text color="onSurfaceVariant">{texts.message}</Text>
      <QueryState query={combineQueries({lines, amendments, practice, lab})} skeleton={<CardSkeleton height={52} />}>
        {renderButtons}
      </QueryState>
    </Sheet>
  );
}
