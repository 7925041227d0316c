const PushBanners = (): null => null

export default PushBanners
