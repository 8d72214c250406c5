export { StoryScreen as default } from '../screens/story/story-screen';
