import {useEffect} from 'react';
import {useStrings} from '../../strings/LocalizationProvider';
import {UnavailableScreen} from '../../ui/screen/UnavailableScreen';
import {ScreenSkeleton} from '../../ui/Skeleton';
import {useCase} from '../useCase';
import {CaseDetail} from './CaseDetail';

export function CaseDetailScreen({navigation, route}) {
  const strings = useStrings();
  const {caseId} = route.params;
  const caseQuery = useCase(caseId);
  const isDraft = caseQuery.data?.status === 'draft';

  useEffect(() => {
    if (isDraft) {
      navigation.replace('Prescription', {caseId});
    }
  }, [isDraft, navigation, caseId]);

  if (!caseQuery.data) {
    return (
      <UnavailableScreen
        title={strings.caseDetail.pageTitle}
        query={caseQuery}
        skeleton={<ScreenSkeleton heights={[130, 160, 76, 140]} />}
      />
    );
  }
  return !isDraft && <CaseDetail labCase={caseQuery.data} />;
}
