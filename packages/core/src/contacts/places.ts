/** Where on the parent's page a link opens: what follows `/p/TOKEN`. */
export const places = {
  today: '',
  absences: '/absences',
  news: '/news',
  albums: '/albums',
  album: (id: string) => `/albums?album=${id}`,
  invitations: '/invitations',
  event: (id: string) => `/invitations?event=${id}`,
  thread: (conversationId: string) => `/messages?thread=${conversationId}`,
  invoices: '/invoices',
  invoice: (id: string) => `/invoices?invoice=${id}`,
  settings: '/more',
};
