import {memo, useState} from 'react';
import {PhotoViewerProvider} from '../../photos/PhotoViewerProvider';
import {useIsWideLayout} from '../../theme/useIsWideLayout';
import {Column} from '../../ui/Layout';
import {arePropsDeepEqual} from '../../utilities/arePropsDeepEqual';
import {useActionButtons} from './actions/useActionButtons';
import {useCaseSheet} from './actions/useCaseSheet';
import {OneColumnLayout} from './OneColumnLayout';
import {TwoColumnLayout} from './TwoColumnLayout';
import {useCaseQueries} from './useCaseQueries';

const TWO_COLUMN_MIN_WIDTH = 660;

/** Each of its queries renders it again, so its larger sections are memoized. */
export const CaseDetail = memo(function CaseDetail({labCase}) {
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
}, arePropsDeepEqual);
