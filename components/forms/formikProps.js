/** Returns the `value`, `error` and `onChange` props that bind a control to a Formik field. */
export const getControlProps = (formik, name) => ({
  value: formik.values[name],
  error: formik.submitCount > 0 ? formik.errors[name] : undefined,
  onChange: value => formik.setFieldValue(name, value),
});

export const getTextFieldProps = (formik, name) => {
  const { onChange, ...props } = getControlProps(formik, name);
  return { ...props, onChangeText: onChange };
};
