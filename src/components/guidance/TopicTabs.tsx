import type { ReactNode } from 'react';

import type { Topic } from '../../../models/content';
import { FilterTabs } from '../ui/Chips';

import { useTopicOptions } from './useContentOptions';

export function TopicTabs({ topic, onChange }: { topic?: Topic; onChange(topic?: Topic): void }): ReactNode {
  return <FilterTabs options={useTopicOptions()} value={topic} onChange={onChange} />;
}
