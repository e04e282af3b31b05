/** What the free plan limits. */
export type LimitKind = 'groups' | 'projects' | 'issues';
