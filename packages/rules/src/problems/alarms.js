export default {
  alarm_title_required: [
    400,
    'Say what the alarm is for.',
    'Diga para que é o alarme.',
  ],
  alarm_time_required: [400, 'Choose a time.', 'Escolha um horário.'],
  alarm_date_required: [400, 'Choose a date.', 'Escolha uma data.'],
  alarm_time_repeated: [
    400,
    'Two of the times are the same.',
    'Há dois horários iguais.',
  ],
  alarm_days_required: [
    400,
    'Choose at least one day.',
    'Escolha pelo menos um dia.',
  ],
  alarm_every_hours_invalid: [
    400,
    'Enter a whole number from 1 to 72.',
    'Digite um número inteiro de 1 a 72.',
  ],
  alarm_every_days_invalid: [
    400,
    'Enter a whole number from 2 to 365.',
    'Digite um número inteiro de 2 a 365.',
  ],
  alarm_day_count_invalid: [
    400,
    'Enter a whole number from 1 to 365.',
    'Digite um número inteiro de 1 a 365.',
  ],
  alarm_ends_before_start: [
    400,
    'The last day comes before the first.',
    'O último dia vem antes do primeiro.',
  ],
  alarm_never_rings: [
    400,
    'This alarm would never ring. Check its times and dates.',
    'Este alarme nunca tocaria. Confira os horários e as datas.',
  ],
  alarm_units_invalid: [
    400,
    'Enter a number from 0 to 9999.',
    'Digite um número de 0 a 9999.',
  ],
  alarm_dose_units_invalid: [
    400,
    'Enter a number above 0, such as 1 or 0.5.',
    'Digite um número maior que 0, como 1 ou 0,5.',
  ],
  alarm_systolic_invalid: [
    400,
    'Enter it as the monitor shows it, from 50 to 300.',
    'Digite como aparece no aparelho, de 50 a 300.',
  ],
  alarm_diastolic_invalid: [
    400,
    'Enter it as the monitor shows it, from 20 to 200.',
    'Digite como aparece no aparelho, de 20 a 200.',
  ],
  alarm_pulse_invalid: [
    400,
    'Enter a number from 20 to 250, or leave it empty.',
    'Digite um número de 20 a 250, ou deixe em branco.',
  ],
  alarm_pressure_swapped: [
    400,
    'The bottom number must be the smaller one.',
    'O número de baixo deve ser o menor.',
  ],
  alarm_file_wrong: [
    400,
    'This is not an alarms file from this app. Nothing was changed.',
    'Este não é um arquivo de alarmes deste app. Nada foi alterado.',
  ],
  alarm_file_damaged: [
    400,
    'This alarms file is damaged. Nothing was changed.',
    'Este arquivo de alarmes está danificado. Nada foi alterado.',
  ],
  alarm_file_newer: [
    400,
    'This file comes from a newer version. Update the app and try again.',
    'Este arquivo vem de uma versão mais nova. Atualize o app e tente de novo.',
  ],
  alarm_not_saved: [
    500,
    'The phone could not save this. Free some space and try again.',
    'O celular não conseguiu salvar. Libere espaço e tente de novo.',
  ],
};
