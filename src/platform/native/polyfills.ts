// three's CommonJS entry, which @react-three/fiber loads, calls this Node function on import.
process.emitWarning = () => {};
