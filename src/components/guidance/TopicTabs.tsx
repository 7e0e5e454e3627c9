import type { ReactNode } from 'react';

import { useTopicOptions } from './useContentOptions';
import type { Topic } from '../../../models/content';
import { FilterTabs } from '../ui/Chips';

export function TopicTabs({ topic, onChange }: { topic?: Topic; onChange(topic?: Topic): void }): ReactNode {
  return <FilterTabs options={useTopicOptions()} value={topic} onChange={onChange} />;
}
