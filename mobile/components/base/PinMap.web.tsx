export { default } from '@/components/base/PinPanel'
