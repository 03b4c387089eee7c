export const tags = {
  title: 'Tags',
  search: 'Search tags',
  hint: 'To merge two tags, rename one to match the other.',
  loadError: 'We couldn’t load your tags',
  emptyTitle: 'No tags yet',
  emptyMessage:
    'Add tags like “ocean” or “gift” in the last step of a pour. You can rename, merge and delete them here.',
  noMatchesTitle: 'No tags match',
  noMatchesMessage: 'Try a shorter part of the name.',
  renameTitle: 'Rename tag',
  mergeTitle: 'Merge these tags?',
  mergeMessage:
    'You already have “{{targetName}}”. Pours tagged “{{sourceName}}” will get that tag instead. This can’t be undone.',
  merge: 'Merge tags',
  deleteTitle: 'Delete this tag?',
  deleteMessage_zero: 'No pour is tagged “{{name}}”.',
  deleteMessage_one: '“{{name}}” will come off {{count, number}} pour. The pour itself stays.',
  deleteMessage_other: '“{{name}}” will come off {{count, number}} pours. The pours themselves stay.',
} as const;
