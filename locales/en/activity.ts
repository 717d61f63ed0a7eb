export const activity = {
  title: 'Activity',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  emptyTitle: 'All *quiet*',
  emptyMessage: 'Replies to your requests and new bills appear here.',
  titles: {
    reply: '{{storeName}} replied',
    requirement: 'New request for {{storeName}}',
    bill: 'New bill from {{storeName}}',
    bill_void: '{{storeName}} voided a bill',
  },
};

export const activityRefusals = {
  notification_denied: 'Your activity changed in the meantime. Try again.',
};
