import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Job } from '../../../models/jobs';
import { ITEM_APPEARANCES } from '../guidance/appearances';
import { ContentText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

import { JobFacts } from './JobFacts';

export function JobCard({ job }: { job: Job }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card testID="job-card" onPress={() => navigation.navigate('JobDetail', { id: job.id })}>
      <Row gap="md" isTopAligned>
        <IconCircle {...ITEM_APPEARANCES.job} />
        <Column isFlexible>
          <ContentText variant="title">{job.title}</ContentText>
          <JobFacts job={job} />
        </Column>
      </Row>
    </Card>
  );
}
