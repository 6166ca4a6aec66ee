export { VideoLinkScreen as default } from '@/screens/exercise/link-form';
