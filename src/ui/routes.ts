import { router } from 'expo-router';

// `navigate`, unlike `push`, opens one screen however many times the button is tapped.
export const playChapter = (chapterId: string): void => router.navigate(`/board/${chapterId}`);
export const readChapter = (chapterId: string): void => router.navigate(`/read/${chapterId}`);
export const showStory = (seasonId: string): void => router.navigate(`/story?season=${seasonId}`);
