export { AdultMenuScreen as default } from '@/components/adult/adult-menu-screen';
