export type PostType = 'text' | 'link' | 'audio' | 'document' | 'video' | 'photo' | 'feedback' | 'event' | 'lessonLive';
