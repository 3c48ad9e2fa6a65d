import type { ReactElement } from 'react'
import Animated, {
    type DerivedValue,
    useAnimatedProps,
} from 'react-native-reanimated'
import { Path, type PathProps } from 'react-native-svg'

const AnimatedPath = Animated.createAnimatedComponent(Path)

interface AnimatedShapeProps<Name extends string> extends Omit<PathProps, 'd'> {
    paths: DerivedValue<Record<Name, string>>
    name: NoInfer<Name>
}

/**
 * Draws `paths[name]` and follows it without rendering. Only `d` is animated:
 * the native view takes it as it is, whereas react-native-svg converts
 * `transform` in JavaScript, which an update from the UI thread bypasses.
 */
export function AnimatedShape<Name extends string>({
    paths,
    name,
    ...pathProps
}: AnimatedShapeProps<Name>): ReactElement {
    const animatedProps = useAnimatedProps(() => ({ d: paths.get()[name] }))
    return <AnimatedPath {...pathProps} animatedProps={animatedProps} />
}
