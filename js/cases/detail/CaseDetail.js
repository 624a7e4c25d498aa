import {useState} from 'react';
import {PhotoViewerProvider} from '../../photos/PhotoViewerProvider';
import {useIsWideLayout} from '../../theme/useIsWideLayout';
import {Column} from '../../ui/Layout';
import {useActionButtons} from './actions/useActionButtons';
import {useCaseSheet} from './actions/useCaseSheet';
import {OneColumnLayout} from './OneColumnLayout';
import {TwoColumnLayout} from './TwoColumnLayout';
import {useCaseQueries} from './useCaseQueries';

const TWO_COLUMN_MIN_WIDTH = 660;

export function CaseDetail({labCase}) {
  const queries = useCaseQueries(labCase);
  const {openSheet, sheet} = useCaseSheet(labCase, queries);
  const actions = useActionButtons(labCase, queries, openSheet);
  // The window's layout is the best estimate until the pane has been measured.
  const isWideLayout = useIsWideLayout();
  const [isWidePane, setIsWidePane] = useState(isWideLayout);
  const Layout = isWidePane ? TwoColumnLayout : OneColumnLayout;
  return (
    <Column
      testID="case-detail-pane"
      isFlexible
      onLayout={({nativeEvent}) => setIsWidePane(nativeEvent.layout.width >= TWO_COLUMN_MIN_WIDTH)}>
      <PhotoViewerProvider photos={queries.photos.data}>
        <Layout labCase={labCase} queries={queries} actions={actions} onPrint={() => openSheet('print')} />
      </PhotoViewerProvider>
      {sheet}
    </Column>
  );
}
